export { SignOutScreen as default } from "@/account/components/SignOutScreen";
