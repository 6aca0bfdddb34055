import { useState } from 'react';
import { useApp } from '@/components/app-context';
import { notify, notifyFailure, Row, Spinner, useOverlays } from '@/components/ui';
import { countOf } from '@/domain/text';

export function WipeRow() {
  const { tasks, screenshots, wipe, restart } = useApp();
  const { confirm } = useOverlays();
  const [isWiping, setIsWiping] = useState(false);

  async function describeLoss(): Promise<string> {
    await tasks.load();
    const taskCount = tasks.getState().inOrder.length;
    const decided = screenshots
      .getState()
      .inOrder.filter(({ status }) => status !== 'new' && status !== 'deleted');
    const choices =
      decided.length > 0 ? `, your choices for ${countOf(decided.length, 'screenshot')}` : '';
    return (
      `This permanently deletes ${countOf(taskCount, 'task')}, ${countOf(taskCount, 'slice')}` +
      `${choices} and your settings. Your photos and calendar events stay.`
    );
  }

  async function confirmAndWipe() {
    const isConfirmed = await confirm({
      title: 'Delete all app data?',
      message: await describeLoss(),
      confirmTitle: 'Delete everything',
      destructive: true,
    });
    if (!isConfirmed) return;
    setIsWiping(true);
    await wipe().then(
      () => notify('All app data deleted'),
      (error: unknown) => notifyFailure("Couldn't delete everything.", error),
    );
    restart();
  }

  return (
    <Row
      destructive
      icon="trash-outline"
      title="Delete all app data"
      disabled={isWiping}
      onPress={confirmAndWipe}>
      {isWiping && <Spinner label="Deleting" tone="danger" />}
    </Row>
  );
}
