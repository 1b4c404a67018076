import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Member} from '../../models/api';
import {useCurrentUser} from '../ServicesContext';
import {Avatar} from '../ui/Avatar';
import {IconLine, ListRow} from '../ui/ListRow';
import {Menu} from '../ui/Menu';
import {Text} from '../ui/Text';
import {ChangeRoleDialog, RemoveMemberDialog} from './MemberDialogs';
import {ROLE_ICONS} from './roleIcons';
import {useMemberName} from './useMemberName';

type Props = {member: Member; isEditable: boolean};

export function MemberRow({member, isEditable}: Props) {
  const {t} = useTranslation();
  const name = useMemberName()(member);
  const isCurrentUser = useCurrentUser().id === member.userId;
  const [overlay, setOverlay] = useState<'menu' | 'role' | 'remove' | null>(
    null,
  );
  const closeOverlay = () => setOverlay(null);
  // The user leaves through "Leave project", so their own row has one action.
  const openOverlay = () => setOverlay(isCurrentUser ? 'role' : 'menu');
  const roleName = t(`common.roles.${member.role}`);

  return (
    <>
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={isCurrentUser ? t('team.ownName', {name}) : name}
        hasChevron={isEditable}
        onPress={isEditable ? openOverlay : undefined}
      >
        <IconLine
          isStrong
          color="accent"
          icon={ROLE_ICONS[member.role]}
          text={member.company ? `${roleName} · ${member.company}` : roleName}
        />
        {member.displayName !== null && (
          <Text variant="detail" color="secondary">
            {member.email}
          </Text>
        )}
      </ListRow>
      {overlay === 'menu' && (
        <Menu
          title={name}
          items={[
            {
              icon: UserCog,
              label: t('team.changeRole'),
              onPress: () => setOverlay('role'),
            },
            {
              icon: UserMinus,
              label: t('team.removeFromProject'),
              isDestructive: true,
              onPress: () => setOverlay('remove'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'role' && (
        <ChangeRoleDialog member={member} onClose={closeOverlay} />
      )}
      {overlay === 'remove' && (
        <RemoveMemberDialog member={member} onClose={closeOverlay} />
      )}
    </>
  );
}
