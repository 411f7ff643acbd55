import { BackAction } from './BackAction';
import { QueryContent } from './QueryContent';
import { Screen } from './Screen';

/** Returns the first of `queries` that has no data yet, or undefined once all have. */
export function findPendingQuery(...queries) {
  return queries.find((query) => query.data === undefined);
}

/** An editor's header while `query` loads, and its failure state. */
export function PendingScreen({ title, query }) {
  return (
    <Screen title={title} leftAction={<BackAction />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
