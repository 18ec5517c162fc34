export { WelcomeScreen as default } from "@/account/components/WelcomeScreen";
