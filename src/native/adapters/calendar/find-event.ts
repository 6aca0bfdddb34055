import { getEventAsync } from 'expo-calendar/legacy';
import { failureSays } from '../failure';

export async function findEvent(systemId: string) {
  try {
    return await getEventAsync(systemId);
  } catch (failure) {
    if (failureSays(failure, /could not be found/)) return null;
    throw failure;
  }
}
