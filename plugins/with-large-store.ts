import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const KEY = 'AsyncStorage_db_size_in_MB';

/** AsyncStorage stops at 6 MB on Android, which a few thousand tasks fill. */
const withLargeStore: ConfigPlugin = config =>
  withGradleProperties(config, gradle => {
    const others = gradle.modResults.filter(item => item.type !== 'property' || item.key !== KEY);
    gradle.modResults = [...others, { type: 'property', key: KEY, value: '200' }];
    return gradle;
  });

export default withLargeStore;
