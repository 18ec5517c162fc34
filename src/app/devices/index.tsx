export { DevicesScreen as default } from "@/devices/components/DevicesScreen";
