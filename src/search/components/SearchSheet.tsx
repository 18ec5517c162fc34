import { Sheet } from "@/ui/Sheet";

export function SearchSheet() {
  return <Sheet title="Search" />;
}
