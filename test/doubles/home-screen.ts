// Only the native halves are replaced, so the Android library's real tree builder runs.
import { AppRegistry, NativeModules } from 'react-native';
import { freshState } from './native';

const headlessTasks = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, provider) => void headlessTasks.set(name, provider));

const state = freshState(() => ({
  /** The kinds of widget that iOS was asked to reload. */
  reloads: [] as string[],
  /** Android's widgets, each with the `trees` last drawn for light and dark. */
  widgets: [],
  draws: 0,
}));

export const homeScreen = Object.assign(state, {
  /** Android draws a new widget by running the bundle's task with no screen. */
  async addWidget({ width = 320, height = 180 } = {}) {
    const widget = { widgetName: 'NextTask', widgetId: state.widgets.length, width, height };
    state.widgets.push(widget);
    await headlessTasks.get('RNWidgetBackgroundTask')()({
      ...widget,
      widgetAction: 'WIDGET_ADDED',
    });
    return widget;
  },
});

NativeModules.AndroidWidget = {
  getWidgetInfo: async name => state.widgets.filter(widget => widget.widgetName === name),
  drawWidgetById(trees, _name, id) {
    state.draws += 1;
    Object.assign(state.widgets[id] ?? {}, { trees });
  },
};

globalThis.expo.modules.ExtensionStorage = { reloadWidget: kind => state.reloads.push(kind) };
