import { useState } from 'react';
import {
  useAnswerFriendshipMutation,
  useCreateFriendshipMutation,
  useDeleteFriendshipMutation,
} from '../../data/friendships';

/** Runs 'add', 'cancel', 'accept' or 'decline' for one rider, and keeps the last failure. */
export function useRequestActions(user, friendship) {
  const [createFriendship] = useCreateFriendshipMutation();
  const [answerFriendship] = useAnswerFriendshipMutation();
  const [deleteFriendship] = useDeleteFriendshipMutation();
  const [pendingAction, setPendingAction] = useState(null);
  const [failure, setFailure] = useState(null);
  const relation = friendship?.relation;

  const mutations = {
    add: () => createFriendship(user.id),
    cancel: () => deleteFriendship(friendship.id),
    accept: () => answerFriendship({ id: friendship.id, state: 'accepted' }),
    decline: () => answerFriendship({ id: friendship.id, state: 'declined' }),
  };

  async function runAction(action) {
    setFailure(null);
    setPendingAction(action);
    const { error } = await mutations[action]();
    setPendingAction(null);
    setFailure(error ? { action, error, relation } : null);
  }

  // A request that timed out may have arrived; once the relation changes, there is nothing to retry.
  return { runAction, pendingAction, failure: failure?.relation === relation ? failure : null };
}
