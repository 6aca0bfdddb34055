import fc from 'fast-check';
import type { Task } from '@/domain/task';
import { moveTargets } from '@/domain/task-order';
import { aTask } from '../../test/a-task';
import { createFakeDevice } from '../../test/fake-device';
import { killable } from '../../test/killable';
import { launch, settle, slice } from '../../test/launch';
import type { App } from './create-app';

const all = ({ tasks }: App) => tasks.getState().inOrder;
const openIds = (app: App) => all(app).flatMap(task => (task.status === 'open' ? task.id : []));
const lettered = (ids: string) => [...ids].map((id, sortIndex) => aTask({ id, sortIndex }));

async function launchWith(tasks: Task[]) {
  const phone = createFakeDevice();
  const { device, kill } = killable(phone);
  const app = await launch(device);
  app.tasks.put(tasks);
  const killAndRelaunch = () =>
    settle()
      .then(kill)
      .then(() => launch(phone));
  return { phone, app, killAndRelaunch, ...app.taskEditing };
}

describe('edits', () => {
  it('are stored without any further step', async () => {
    const { phone, killAndRelaunch, ...editing } = await launchWith(lettered('a'));
    editing.setTitle('a', '  Pay\nthe bill ');
    editing.setNote('a', 'By card\n');
    editing.setDue('a', '2027-05-12');
    editing.setStatus('a', 'done');

    expect((await killAndRelaunch()).tasks.get('a')).toMatchObject({
      title: 'Pay the bill',
      titleEdited: true,
      note: 'By card\n',
      dueAt: '2027-05-12',
      status: 'done',
      doneAt: phone.now(),
    });
  });

  it('keep to the limits without cutting an emoji', async () => {
    const { app, setTitle, setNote } = await launchWith(lettered('a'));
    setTitle('a', `${'t'.repeat(117)}👩‍👩‍👧`);
    setNote('a', `${'n'.repeat(1999)}😀`);
    expect(app.tasks.get('a')).toMatchObject({ title: 't'.repeat(117), note: 'n'.repeat(1999) });
  });

  it.each([
    ['Invoice due 12 May\n$84.20', 'Invoice due 12 May'],
    [null, 'Screenshot task 2 May 2027'],
  ])('put the default back for an emptied title: %j', async (ocrText, title) => {
    const createdAt = new Date(2027, 4, 2).getTime();
    const { app, setTitle } = await launchWith([aTask({ ocrText, createdAt })]);
    setTitle('a', 'Mine');
    setTitle('a', ' \n');
    expect(app.tasks.get('a')).toMatchObject({ title, titleEdited: false });
  });

  it("don't bring a deleted task back", async () => {
    const { app, ...editing } = await launchWith(lettered('ab'));
    await app.taskRemoval.remove('a');
    editing.setTitle('a', 'Late');
    editing.setStatus('a', 'open');
    editing.move('a', 'b');
    editing.move('b', 'a');
    expect(all(app)).toEqual([aTask({ id: 'b', sortIndex: 1 })]);
  });
});

describe('the order', () => {
  it('puts a new task on top, and a reopened one back where it was', async () => {
    const { phone, app, move, setStatus } = await launchWith(lettered('abcd'));
    setStatus('b', 'done');
    move('d', 'a');
    const added = await slice(app, phone.photos.add());
    setStatus('b', 'open');
    expect(openIds(app)).toEqual([added.id, 'd', 'a', 'b', 'c']);
    expect(app.tasks.get('b')?.doneAt).toBeNull();
  });

  it('offers only the moves that a task can make within its own list', async () => {
    const { app, setStatus } = await launchWith(lettered('abcde'));
    setStatus('a', 'done');
    setStatus('c', 'done');
    const [a, b, c, d, e] = all(app);
    expect(moveTargets(all(app), b)).toEqual({ down: d, bottom: e });
    expect(moveTargets(all(app), c)).toEqual({ top: a, up: a });
  });

  it('stays right after 1,000 moves into the same gap, and leaves far tasks alone', async () => {
    const tasks = Array.from({ length: 200 }, (_, sortIndex) =>
      aTask({ id: `t${sortIndex}`, sortIndex }),
    );
    const { app, move, killAndRelaunch } = await launchWith(tasks);
    const expected = tasks.map(task => task.id);
    for (let round = 0; round < 1000; round++) {
      move(expected[103], expected[101]);
      expected.splice(101, 0, ...expected.splice(103, 1));
      expect(openIds(app).join()).toBe(expected.join());
    }
    expect(tasks.filter(task => app.tasks.get(task.id) !== task).length).toBeLessThan(10);
    expect(openIds(await killAndRelaunch())).toEqual(expected);
  });

  it('follows any moves from any sort indexes, equal and enormous ones too', async () => {
    const { app, move } = await launchWith([]);
    const index = fc.oneof(fc.nat(2), fc.double({ noNaN: true, noDefaultInfinity: true }));
    const indexes = fc.array(index, { minLength: 8, maxLength: 8 });
    fc.assert(
      fc.property(indexes, fc.array(fc.tuple(fc.nat(7), fc.nat(7))), (sortIndexes, moves) => {
        app.tasks.put(sortIndexes.map((sortIndex, id) => aTask({ id: `t${id}`, sortIndex })));
        const expected = openIds(app);
        for (const [from, to] of moves) {
          move(expected[from], expected[to]);
          expected.splice(to, 0, ...expected.splice(from, 1));
          expect(openIds(app)).toEqual(expected);
        }
        expect(all(app).every(task => Number.isFinite(task.sortIndex))).toBe(true);
      }),
    );
  });
});
