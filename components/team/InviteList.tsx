import {useQuery} from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getInvitesQuery} from '../../services/queries/team';
import {PAGE_MARGIN} from '../../stylesheets/tokens';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';
import {CountPill} from '../ui/CountPill';
import {Notice} from '../ui/Notice';
import {SectionLabel} from '../ui/SectionLabel';
import {InviteRow} from './InviteRow';

/** The project's pending and expired invites, which only a manager can read. */
export function InviteList() {
  const {t} = useTranslation();
  const {api} = useServices();
  const query = useQuery(getInvitesQuery(api, useCurrentProject().id));

  if (query.isLoadingError) {
    return (
      <View style={styles.error}>
        <Notice
          tone="failed"
          icon={TriangleAlert}
          message={t('invites.loadFailed')}
          action={{label: t('common.tryAgain'), onPress: () => query.refetch()}}
        />
      </View>
    );
  }
  if (!query.data?.length) {
    return null;
  }
  return (
    <>
      <SectionLabel
        isInList
        title={t('invites.listTitle')}
        accessory={<CountPill count={query.data.length} />}
      />
      {query.data.map(invite => (
        <InviteRow key={invite.id} invite={invite} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  error: {paddingHorizontal: PAGE_MARGIN, paddingTop: PAGE_MARGIN},
});
