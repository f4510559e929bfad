export { HomePlanCard } from './HomePlanCard';
export { HomeSetCard } from './HomeSetCard';
export { useReviewCount } from './useReviewCount';
