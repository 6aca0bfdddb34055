import { parseAppLink } from './app-link';

test.each([
  ['tearoff://task/ab-12', { taskId: 'ab-12' }],
  ['Tearoff://task/ab-12/?from=widget', { taskId: 'ab-12' }],
  ['tearoff://task/', { taskId: null }],
  ['tearoff://tasks', { taskId: null }],
  ['tearoff://taskforce', null],
  ['https://example.com/task/ab-12', null],
])('%s leads to %j', (url, expected) => expect(parseAppLink(url)).toEqual(expected));
