import Trash from "lucide-react-native/icons/trash";

import { EmptyState } from "@/ui/EmptyState";
import { Sheet } from "@/ui/Sheet";

/** Replaces a detail sheet whose record has gone, for example by sync. */
export function DeletedSheet({ title }: { title: string }) {
  return (
    <Sheet title={title}>
      <EmptyState
        icon={Trash}
        title={`This ${title.toLowerCase()} was deleted`}
        detail="A delete on any of your devices removes it here too."
      />
    </Sheet>
  );
}
