export { ScoreScreen as default } from '@/features/scores/ScoreScreen';
