import type {LocalDocument} from '../../domain/document';
import {useAppDispatch, useAppSelector} from '../hooks';
import {selectPlaybackPosition, setPlaybackPosition} from './librarySlice';

/** Like `useState`, but the position outlives the player, so that the next one resumes from it. */
export function usePlaybackPosition(document: LocalDocument): [number, (seconds: number) => void] {
  const dispatch = useAppDispatch();
  const key = `${document.id}:${document.localVersion ?? document.version}`;
  const positionSeconds = useAppSelector(state => selectPlaybackPosition(state, key));

  return [positionSeconds, seconds => dispatch(setPlaybackPosition({key, seconds}))];
}
