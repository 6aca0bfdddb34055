import { waitFor } from '@testing-library/react-native';
import palettes from '@/config/palette.json';
import { aPicture, isIos, onAndroid, onIos, phone, toJpeg } from '../../../../test/doubles';
import { registerAndroidWidget } from './android-widget';
import { widget } from './widget';

const { disk, homeScreen } = phone;
const FOLDER = isIos ? 'groups/group.app.tearoff/widget' : 'document/widget';
const updatedAt = '2027-05-04T09:41:00.000Z';
const NO_TASK = { taskId: null, title: 'All clear', thumbUri: null, updatedAt };

const snapshotOf = id => ({ taskId: id, title: `Task ${id}`, thumbUri: `${id}.jpg`, updatedAt });

const publishTask = (id, size = { width: 400, height: 100 }) =>
  widget.publish(snapshotOf(id), disk.write(`cache/${id}.jpg`, toJpeg(aPicture(size))));

test('stores the snapshot beside its own copy of the thumbnail, and drops older ones', async () => {
  await Promise.all([publishTask('a'), publishTask('b'), publishTask('b')]);

  expect(JSON.parse(disk.text(`${FOLDER}/snapshot.json`))).toEqual(snapshotOf('b'));
  expect(disk.paths(FOLDER)).toEqual([`${FOLDER}/b.jpg`, `${FOLDER}/snapshot.json`]);
  expect(disk.paths('cache')).toContain('cache/b.jpg');

  await widget.publish(NO_TASK, null);
  expect(disk.paths(FOLDER)).toEqual([`${FOLDER}/snapshot.json`]);
});

test('a task whose image is missing is still published', async () => {
  await widget.publish(snapshotOf('a'), 'file:///mock/document/slices/gone.jpg');
  expect(JSON.parse(disk.text(`${FOLDER}/snapshot.json`)).title).toBe('Task a');
});

onIos('WidgetKit', () => {
  test('is asked to reload', async () => {
    await publishTask('a');
    expect(homeScreen.reloads).toEqual(['NextTask']);
  });

  test('is out of reach in a build without the app group, which the error names', async () => {
    disk.appGroups = [];
    await expect(publishTask('a')).rejects.toThrow('group.app.tearoff');
  });
});

onAndroid('the home screen', () => {
  const propsOf = (tree, type) =>
    tree.type === type ? [tree.props] : tree.children.flatMap(child => propsOf(child, type));

  const shown = ({ trees: { light } }) => ({
    texts: propsOf(light, 'TextWidget').map(({ text }) => text),
    pictures: propsOf(light, 'ImageWidget').map(image => [image.imageWidth, image.imageHeight]),
    link: light.props.clickAction === 'OPEN_URI' && light.props.clickActionData.uri,
  });

  beforeAll(registerAndroidWidget);

  test('draws the stored task while the app is closed, in light and dark', async () => {
    await publishTask('a b');
    const placed = await homeScreen.addWidget({ width: 320, height: 180 });

    expect(shown(placed)).toEqual({
      texts: ['Next up', 'Task a b'],
      pictures: [[292, 73]],
      link: 'tearoff://task/a%20b',
    });
    for (const scheme of ['light', 'dark']) {
      const tree = placed.trees[scheme];
      expect(tree.props.backgroundColor).toBe(palettes[scheme].card);
      expect(propsOf(tree, 'TextWidget')[1].color).toBe(palettes[scheme].ink);
      expect(propsOf(tree, 'ImageWidget')[0].image.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);
    }
    expect(phone.imaging.held.size).toBe(0);
  });

  test('fits a tall slice without stretching it, and leaves it out of a low widget', async () => {
    await publishTask('a', { width: 200, height: 400 });

    expect(shown(await homeScreen.addWidget({ height: 180 })).pictures).toEqual([[40, 80]]);
    expect(shown(await homeScreen.addWidget({ height: 100 })).pictures).toEqual([]);
  });

  test('every widget ends on the latest snapshot, though the one before draws slower', async () => {
    const placed = [await homeScreen.addWidget(), await homeScreen.addWidget()];
    await publishTask('a');
    await widget.publish(NO_TASK, null);
    await waitFor(() => expect(homeScreen.draws).toBe(6), { timeout: 30_000 });

    const allClear = { texts: ['Tearoff', 'All clear'], pictures: [], link: 'tearoff://tasks' };
    expect(placed.map(shown)).toEqual([allClear, allClear]);
  });

  test('a broken thumbnail costs only the picture', async () => {
    await publishTask('a');
    disk.write(`${FOLDER}/a.jpg`, 'broken');

    expect(shown(await homeScreen.addWidget())).toMatchObject({
      texts: ['Next up', 'Task a'],
      pictures: [],
    });
  });

  test.each([null, '{"title', '{"title":7}'])('the snapshot %s invites a tap', async text => {
    if (text) disk.write(`${FOLDER}/snapshot.json`, text);

    expect(shown(await homeScreen.addWidget())).toMatchObject({
      texts: ['Tearoff', 'Open to see your next task'],
      link: 'tearoff://tasks',
    });
  });
});
