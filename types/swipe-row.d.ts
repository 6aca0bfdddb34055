import type { ReactNode } from 'react';
import 'react-native-swipe-list-view';

// The library's types date from when React gave every component children.
declare module 'react-native-swipe-list-view' {
  interface IPropsSwipeRow<T> {
    item: T;
    children: [behind: ReactNode, front: ReactNode];
  }
}
