import { useCallback, useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { waitForPaint } from '../../components/waitForPaint';
import { useServices } from '../device/ServicesContext';
import { selectHasSaveFailed } from '../workspace/saveStatusSlice';
import { listProjects } from './projectThunks';

const PAGE_SIZE = 30;

/** The project summaries, read a page at a time. `summaries` is null until they have loaded. */
export function useProjectList() {
  const dispatch = useDispatch();
  const { notices } = useServices();
  const hasSaveFailed = useSelector(selectHasSaveFailed);
  // A new object, even with the same limit, loads the list again.
  const [query, setQuery] = useState({ limit: PAGE_SIZE });
  const [list, setList] = useState({ summaries: null, hasLoadFailed: false });
  const [busyId, setBusyId] = useState(null);
  const isLocked = useRef(false);

  useEffect(() => {
    let isCancelled = false;
    dispatch(listProjects(query.limit))
      .catch(() => null)
      .then(summaries => {
        if (!isCancelled) {
          setList({ summaries, hasLoadFailed: summaries === null });
        }
      });
    return () => {
      isCancelled = true;
    };
    // When saving works again, the pending edits change the list.
  }, [dispatch, query, hasSaveFailed]);

  const reloadList = useCallback(() => setQuery(previous => ({ ...previous })), []);

  /** Runs one of projectThunks.js on the project `id`, and shows `failureMessage` if it rejects. */
  const runOperation = useCallback(
    async (id, thunk, failureMessage) => {
      if (isLocked.current) {
        return;
      }
      isLocked.current = true;
      setBusyId(id);
      await waitForPaint();
      await dispatch(thunk).catch(() => notices.showNotice(failureMessage));
      isLocked.current = false;
      setBusyId(null);
      reloadList();
    },
    [dispatch, notices, reloadList],
  );

  function loadNextPage() {
    if (list.summaries.length === query.limit) {
      setQuery({ limit: query.limit + PAGE_SIZE });
    }
  }

  return { ...list, busyId, reloadList, loadNextPage, runOperation };
}
