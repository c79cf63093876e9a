import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { useListFriendshipsQuery } from '../../data/friendships';
import { useServices } from '../../data/ServicesContext';
import { shareRide, useListOwnSharesQuery } from '../../data/sharedRides';

const IDLE = { status: 'idle' };

/**
 * A ride's shares, the friends who do not have it yet, and the upload to those selected.
 * @param {object|null|undefined} sharedRide The previewed upload, without its id and recipients.
 */
export function useShareForm(ride, sharedRide) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const friendshipsQuery = useListFriendshipsQuery();
  const sharesQuery = useListOwnSharesQuery();
  const [selectedIds, setSelectedIds] = useState([]);
  const [submission, setSubmission] = useState(IDLE);
  const failedUpload = useRef(null);

  const shares = sharesQuery.data?.filter(({ id }) => ride.shareIds.includes(id)) ?? [];
  const idsWithAccess = shares.flatMap(({ recipients }) => recipients.map(({ id }) => id));
  const candidates = (friendshipsQuery.data?.friends ?? [])
    .map(({ user }) => user)
    .filter(({ id }) => !idsWithAccess.includes(id));
  const recipientIds = candidates.map(({ id }) => id).filter(id => selectedIds.includes(id));

  function selectRecipients(ids) {
    setSelectedIds(ids);
    setSubmission(current => (current.status === 'pending' ? current : IDLE));
  }

  async function submitShare() {
    // A retry keeps its id, so the server stores it once. Any other content needs a new id.
    const previous = failedUpload.current;
    const isRetry =
      previous?.track === sharedRide.track && previous.recipientIds.join() === recipientIds.join();
    const upload = isRetry ? previous : { id: createUuid(), recipientIds, ...sharedRide };
    setSubmission({ status: 'pending' });
    try {
      await dispatch(shareRide(ride, upload));
      failedUpload.current = null;
      haptics.trigger('success');
      setSelectedIds([]);
      setSubmission({ status: 'done', shareId: upload.id });
    } catch (error) {
      failedUpload.current = upload;
      setSubmission({ status: 'failed', shareId: upload.id, error });
    }
  }

  // The server's list decides: a timed-out upload can have arrived, and a share can be withdrawn.
  const isShared = shares.some(({ id }) => id === submission.shareId);
  return {
    isLoaded: Boolean(friendshipsQuery.data && sharesQuery.data),
    loadError: friendshipsQuery.error ?? sharesQuery.error,
    reload: () => [friendshipsQuery, sharesQuery].forEach(query => query.refetch()),
    shares,
    candidates,
    recipientIds,
    selectRecipients,
    submitShare,
    isShared,
    isSubmitting: submission.status === 'pending',
    submitError: isShared ? undefined : submission.error,
  };
}
