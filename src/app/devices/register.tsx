export { RegisterScreen as default } from "@/devices/components/RegisterScreen";
