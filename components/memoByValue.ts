import { memo, type FunctionComponent } from 'react';

/**
 * For props that are plain data but derived afresh on each edit. Functions are
 * not compared, so they must do the same thing from one render to the next.
 */
export const memoByValue = <Props extends object>(
  component: FunctionComponent<Props>,
) =>
  memo(
    component,
    (before, after) => JSON.stringify(before) === JSON.stringify(after),
  );
