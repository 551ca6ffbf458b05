import {
  draftSaved,
  draftsPruned,
  inspectionDraftsSlice,
} from '../inspectionDraftsSlice';
import { sessionEnded, sessionExpired, sessionStarted } from '../sessionSlice';

const draft = { mileage: '52000', notes: 'Clean', lines: [], photos: [] };

function createSignIn(userId) {
  return sessionStarted({ token: 'token', userId });
}

/** Returns the drafts that remain after `actions` follow a draft of the user "first". */
function getRemainingDrafts(...actions) {
  return [
    createSignIn('first'),
    draftSaved({ jobId: 'job', draft }),
    ...actions,
  ].reduce(inspectionDraftsSlice.reducer, undefined).draftsByJobId;
}

test('clears the drafts on sign-out', () => {
  expect(getRemainingDrafts(sessionEnded())).toEqual({});
});

test('keeps the drafts for a user who signs in again later after an expiry', () => {
  expect(
    getRemainingDrafts(sessionExpired(), sessionEnded(), createSignIn('first')),
  ).toEqual({ job: draft });
});

test('clears the drafts when another user signs in after an expiry', () => {
  expect(
    getRemainingDrafts(
      sessionExpired(),
      sessionEnded(),
      createSignIn('second'),
    ),
  ).toEqual({});
});

test('clears the draft of a job that left the schedule', () => {
  expect(getRemainingDrafts(draftsPruned(['other']))).toEqual({});
});

test('keeps the draft of a job that is on the schedule', () => {
  expect(getRemainingDrafts(draftsPruned(['job']))).toEqual({ job: draft });
});
