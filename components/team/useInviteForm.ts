import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {InviteRole} from '../../models/api';
import {parseEmail} from '../../models/email';
import {hasErrorCode} from '../../services/api/ApiError';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {showBanner} from '../ui/showBanner';
import {useTeamMutation} from './useTeamMutation';

export function useInviteForm() {
  const {t} = useTranslation();
  const {api} = useServices();
  const project = useCurrentProject();
  const [emailText, setEmailText] = useState('');
  const [role, setRole] = useState<InviteRole>('welder');
  const [isEmailMalformed, setIsEmailMalformed] = useState(false);
  const send = useTeamMutation({
    mutationFn: (email: string) =>
      api.team.sendInvite(project.id, {email, role}),
    onSuccess: ({email}) =>
      showBanner({tone: 'ok', message: t('invites.sent', {email})}),
  });
  const isEmailRefused =
    hasErrorCode(send.error, 'already_a_member') ||
    hasErrorCode(send.error, 'validation_failed');
  const refusalText = isEmailRefused ? send.errorText : undefined;

  function changeEmailText(text: string) {
    setEmailText(text);
    setIsEmailMalformed(false);
    if (send.isError) {
      send.reset();
    }
  }

  function submitInvite() {
    const email = parseEmail(emailText);
    setIsEmailMalformed(email === null);
    if (email !== null) {
      send.mutate(email);
    }
  }

  return {
    emailText,
    changeEmailText,
    role,
    setRole,
    emailError: isEmailMalformed ? t('common.invalidEmail') : refusalText,
    sendError: isEmailRefused ? undefined : send.errorText,
    isSending: send.isPending,
    isSent: send.isSuccess,
    submitInvite,
  };
}
