import { RecorderButtons } from "@/tracks/components/RecorderButtons";
import { RecordingNotices } from "@/tracks/components/RecordingNotices";
import { RecordingStats } from "@/tracks/components/RecordingStats";
import { useRecorder } from "@/tracks/recorder";
import { Card } from "@/ui/Card";
import { Sheet } from "@/ui/Sheet";
import { formatTime } from "@/ui/time";

export function RecorderSheet() {
  const { recording } = useRecorder();
  if (!recording) return null;
  return (
    <Sheet
      title="Track recorder"
      subtitle={`Started ${formatTime(recording.startedAtMs)} · works with the phone locked`}
      footer={<RecorderButtons />}
    >
      <Card>
        <RecordingStats recording={recording} />
      </Card>
      <RecordingNotices recording={recording} />
    </Sheet>
  );
}
