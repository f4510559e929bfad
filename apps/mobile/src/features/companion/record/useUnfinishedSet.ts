import { useLocalDraft, type LocalDraft } from '@/state';

export interface SetProgress {
  taken: number;
  /** 0 for a check-in with no planned photos. */
  views: number;
}

/** How far an unsent set has come. It is kept beside the set, so that Home need not decrypt its photos to tell. */
export function useUnfinishedSet(): LocalDraft<SetProgress> {
  return useLocalDraft('home-photos-progress');
}
