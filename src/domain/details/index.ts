export type { Detail, DetailKind } from './detail';
export { findDetails, findingsIn, suggestDue } from './find-details';
export { gistOf } from './gist';
export { splitLinks } from './links';
export { linkOf } from './urls';
