import { useEffect, useState } from 'react';
import type { RunningApp } from '@/components/app-context';
import { causeOf } from '@/domain/failure';
import type { Device } from '@/native/device';
import { createApp } from '@/services/create-app';

export type Launch =
  | { stage: 'opening' }
  | { stage: 'opened'; app: RunningApp; isFirstRun: boolean }
  | { stage: 'newerFormat' }
  | { stage: 'failed'; cause: string; retry(): void };

/** Builds the app and opens its store, and does so afresh at each restart. */
export function useLaunch(device: Device): Launch {
  const [run, setRun] = useState(0);
  const [launch, setLaunch] = useState<Launch>({ stage: 'opening' });

  useEffect(() => {
    const app = { ...createApp(device), restart };

    function restart() {
      setLaunch({ stage: 'opening' });
      // The next run reads the store only after this one's last write.
      void app.stop().then(() => setRun(run + 1));
    }
    function settle(outcome: Launch) {
      if (!app.lifetime.hasEnded()) setLaunch(outcome);
    }

    app.open().then(
      stage => settle({ stage, app, isFirstRun: run === 0 }),
      (error: unknown) => settle({ stage: 'failed', cause: causeOf(error), retry: restart }),
    );
    return () => void app.stop();
  }, [device, run]);

  return launch;
}
