import LifeBuoy from "lucide-react-native/icons/life-buoy";

import { useAnchorState } from "@/anchor/state";
import { useRecorder } from "@/tracks/recorder";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import type { ToastAction } from "@/ui/toast";

type Props = { title: string; detail: string; action: ToastAction };

/** Replaces all screens after a failure, and states whether an anchor watch and a recording are running. */
export function FailureScreen({ title, detail, action }: Props) {
  const { watch } = useAnchorState();
  const { recording } = useRecorder();
  const sentences = [detail, watch ? "Your anchor watch is still on." : "No anchor watch is running."];
  if (recording?.state === "recording") sentences.push("Your track is still being recorded.");
  return (
    <Screen backLabel={null}>
      <EmptyState icon={LifeBuoy} title={title} detail={sentences.join(" ")} action={action} />
    </Screen>
  );
}
