export { SignInLinkScreen as default } from "@/account/components/SignInLinkScreen";
