import { freeText, idSchema } from '../../values/fields';
import { derivedId } from '../../values/hash';
import { LIMITS } from '../../values/limits';
import { invalid } from '../../values/refusal';
import { newInChart, noBody, routesOf, rule } from '../ledger/rule';
import { askForRetake, retakeInput } from '../retake-request/writes';

export const homeReviewWrites = {
  /** Like a release, a review stands outside the signed lock. It never undoes what a colleague wrote or asked for. */
  'home_set.review': rule({
    ...routesOf('encounters').act('review'),
    permission: 'assess',
    body: retakeInput
      .extend({ review_id: idSchema, reply: freeText('Reply', LIMITS.message).trim() })
      .partial(),
    describe: ({ reply, retake_reason }) => ({
      title: 'Review of a home set',
      content: [reply, retake_reason].filter(Boolean).join(' · '),
    }),
    apply(step) {
      const { ledger, id: set_id, body, actor, now } = step;
      const encounter = ledger.get('encounters', set_id);
      if (encounter.source !== 'patient')
        throw invalid({ field: 'id', message: 'Only a home set can be reviewed.' });
      const earlier = ledger.where('home_reviews', (review) => review.set_id === set_id);
      const id = body.review_id ?? derivedId('review', set_id, actor.user_id, now, String(earlier.length));
      if (earlier.some((review) => review.id === id)) return;
      ledger.insert('home_reviews', {
        ...newInChart(step, encounter.patient_id),
        id,
        set_id,
        author_name: actor.name,
        text: body.reply ?? '',
        withdrawn: false,
      });
      askForRetake(step, encounter, derivedId('retake', id));
    },
  }),

  'home_review.withdraw': rule({
    ...routesOf('home_reviews').act('withdraw'),
    permission: 'assess',
    body: noBody,
    describe: () => ({ title: 'Withdrawal of a reply' }),
    apply: ({ ledger, id }) =>
      ledger.update('home_reviews', ledger.get('home_reviews', id), { withdrawn: true }),
  }),
};
