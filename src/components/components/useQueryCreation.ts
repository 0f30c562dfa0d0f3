import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { getQueriesResource } from '../../api/queriesApi';
import { useResource } from '../../hooks/useResource';
import type { RootNavigation } from '../../navigation/types';

/** Returns a function that opens an empty query editor. On return, `onCreated` receives the query saved there. */
export function useQueryCreation(
  databaseId: string,
  onCreated: (queryId: string) => void,
): () => void {
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const { data: queries = [] } = useResource(getQueriesResource(databaseId));
  const previousIds = useRef<string[] | null>(null);
  const queryIds = queries.map(({ id }) => id);

  const reportCreatedQuery = useEffectEvent(() => {
    const knownIds = previousIds.current ?? queryIds;
    const createdIds = queryIds.filter(id => !knownIds.includes(id));
    previousIds.current = null;
    if (createdIds.length === 1) {
      onCreated(createdIds[0]);
    }
  });
  useEffect(() => {
    if (isFocused) {
      reportCreatedQuery();
    }
  }, [isFocused]);

  return () => {
    previousIds.current = queryIds;
    navigation.navigate('QueryEditor', { databaseId });
  };
}
