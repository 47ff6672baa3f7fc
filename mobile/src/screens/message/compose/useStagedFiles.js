import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { fileProblem } from '../../../../../rules/channels.js';
import { MAX_FILES } from '../../../../../rules/messages.js';
import { filesStaged, selectStaged } from '../../../redux/stagedFiles';

// The server repacks a recording into a kind that each channel with files takes.
const problemOf = (file, channel) => (file.type === 'voice' ? null : fileProblem(file, channel));

/** The files that a chat's next reply will take. `error` is why the last ones were not all added. */
export function useStagedFiles({ id: conversationId, channel }) {
  const dispatch = useDispatch();
  const store = useStore();
  const files = useSelector((state) => selectStaged(state, conversationId));
  const [{ error, isAdding }, setState] = useState({});

  function set(next) {
    dispatch(filesStaged({ conversationId, files: next }));
    setState({});
  }

  /** Adds what the channel takes, and gives the reason for any that it left out. */
  function add({ files: offered, problem }) {
    const staged = selectStaged(store.getState(), conversationId);
    const isNew = ({ id }) => !id || !staged.some((file) => file.id === id);
    const fitting = offered.filter((file) => isNew(file) && !problemOf(file, channel));
    const all = [...staged, ...fitting.map((file) => ({ url: file.uri, ...file, key: nanoid() }))];
    const refusal =
      problem ??
      offered.map((file) => problemOf(file, channel)).find(Boolean) ??
      (all.length > MAX_FILES ? { code: 'too_many_files' } : undefined);
    set(all.slice(0, MAX_FILES));
    setState({ error: refusal });
    return { count: fitting.length, refusal };
  }

  return {
    files,
    error,
    isAdding,
    set,
    add,
    fail: (problem) => setState({ error: problem }),
    async addWhenRead(reading) {
      setState({ isAdding: true });
      add(await reading);
    },
  };
}
