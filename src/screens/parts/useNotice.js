import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { kickInWords, useAnnouncement } from '../../components';
import {
  noticeExpired,
  offersSomething,
  selectIsStalled,
  selectNotice,
  selectPadFailure,
} from '../../redux';

const SHOWN_MS = 2500;
const SHOWN_LONGER_MS = 8000;
const STALL = { id: 'stall', message: 'stalled', tone: 'failure' };

function messageOf(t, { message, kick, unlocked }) {
  if (!unlocked) return t(`notice.${message}`, { kick: kick && kickInWords(t, kick, kick.keeper) });
  const name = t(`milestones.names.${unlocked[0]}`);
  return t('notice.unlocked', { name, count: unlocked.length, others: unlocked.length - 1 });
}

/** The notice to show, in words. A stall and a failure on the pad last until they are over. */
export function useNotice() {
  const { t } = useTranslation();
  const [latest, padFailure] = [useSelector(selectNotice), useSelector(selectPadFailure)];
  const notice = useSelector(selectIsStalled) ? STALL : (latest ?? padFailure);
  if (!notice) return null;
  const { id, tone, cause, deleted } = notice;
  const message = messageOf(t, notice);
  return { id, tone, deleted, message, cause: cause && t(`notice.cause.${cause}`) };
}

/** Mounted once, above the screens, so that a notice keeps its time and is read out only once. */
export function NoticeKeeper() {
  const dispatch = useDispatch();
  const latest = useSelector(selectNotice);
  const { id, message, cause } = useNotice() ?? {};
  useAnnouncement(message, id);
  useAnnouncement(cause, id);

  useEffect(() => {
    if (!latest) return undefined;
    const needsTime = latest.tone === 'failure' || offersSomething(latest);
    const expire = () => dispatch(noticeExpired(latest.id));
    const timer = setTimeout(expire, needsTime ? SHOWN_LONGER_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, latest]);
  return null;
}
