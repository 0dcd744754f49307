import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Spinner } from '@/components/Loaded';
import { TaskControls } from '@/components/Progress';
import { Footer, Screen } from '@/components/Screen';
import { PAPERS } from '@/services/documents/paper';
import type { PrintJob } from '@/services/documents/types';
import { useServices } from '@/services/useServices';
import { useTask } from '@/workflows/useTask';

import { printReport } from './report/sendReport';
import { useReportOrder } from './useReportOrder';
import { WithSource, type SourceProps } from './WithSource';

const PX_PER_POINT = 96 / 72;
const SURROUND_PX = 48;

export function PreviewScreen({ projectId }: { projectId: string }): ReactElement {
  return <WithSource projectId={projectId} screen={Preview} />;
}

function Preview({ source }: SourceProps): ReactElement {
  const words = source.t.exporting;
  const { printer } = useServices();
  const { compose } = useReportOrder(source);
  const task = useTask();
  const [job, setJob] = useState<PrintJob | null>(null);
  const show = (): void => task.start(async (report) => setJob(await compose(report)));
  const showAtFirst = useEffectEvent(show);
  useEffect(() => showAtFirst(), []);

  return (
    <Screen title={words.preview} back={`/export-report?project=${source.project.id}`}>
      {job ? (
        <Sheet job={job} title={words.preview} />
      ) : (
        <View style={styles.room}>{task.step && <Spinner />}</View>
      )}
      <Footer>
        <TaskControls task={task}>
          {job ? (
            <Button
              icon={Printer}
              label={words.print}
              onPress={() => task.start((report) => printReport(job, printer, source, report))}
            />
          ) : (
            <Button label={words.sendReport.desktop} onPress={show} />
          )}
        </TaskControls>
      </Footer>
    </Screen>
  );
}

/** The report at the width of its paper, scaled down in a narrower window. */
function Sheet({ job, title }: { job: PrintJob; title: string }): ReactElement {
  const [scale, setScale] = useState(1);
  const needed = PAPERS[job.paper].width * PX_PER_POINT + SURROUND_PX;
  const size = `${100 / scale}%`;
  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => setScale(Math.min(1, nativeEvent.layout.width / needed || 1))}
    >
      <iframe
        title={title}
        sandbox="allow-same-origin"
        srcDoc={job.html}
        style={{
          position: 'absolute',
          border: 0,
          width: size,
          height: size,
          scale,
          transformOrigin: '0 0',
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, overflow: 'hidden' } });
