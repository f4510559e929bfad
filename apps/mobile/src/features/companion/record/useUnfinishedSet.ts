import { useLocalDraft, type LocalDraft } from '@/state';

/** How far an unsent set has come. It is kept beside the set, so that Home need not decrypt its photos to tell. */
export function useUnfinishedSet(): LocalDraft<{ taken: number; views: number }> {
  return useLocalDraft('home-photos-progress');
}
