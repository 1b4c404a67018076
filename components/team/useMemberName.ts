import {useTranslation} from 'react-i18next';

import type {Member} from '../../models/api';

/** A member has no name before their first profile, and no email after erasure. */
export function useMemberName(): (member: Member) => string {
  const {t} = useTranslation();
  return member =>
    member.displayName ?? member.email ?? t('common.formerMember');
}
