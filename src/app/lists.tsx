export { ListsScreen as default } from "@/lists/components/ListsScreen";
