import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SoleManagedProject} from '../../models/api';
import {ROLE_ICONS} from '../team/roleIcons';
import {useMemberName} from '../team/useMemberName';
import {ChoiceCard} from '../ui/ChoiceCard';
import {Section} from '../ui/SectionLabel';
import {Text} from '../ui/Text';

type Props = {
  project: SoleManagedProject;
  successorId: string | undefined;
  /** Tapping the chosen member again clears the choice. */
  onChange: (userId: string | null) => void;
};

export function SuccessorPicker({project, successorId, onChange}: Props) {
  const {t} = useTranslation();
  const getMemberName = useMemberName();
  const successor = project.candidates.find(
    ({userId}) => userId === successorId,
  );
  return (
    <Section title={project.name}>
      <Text>
        {project.candidates.length > 0
          ? t('deletion.chooseSuccessor')
          : t('deletion.noCandidates')}
      </Text>
      {project.candidates.length > 0 && (
        <View
          role="radiogroup"
          aria-label={t('deletion.successorOf', {project: project.name})}
          style={styles.options}
        >
          {project.candidates.map(member => (
            <ChoiceCard
              key={member.userId}
              icon={ROLE_ICONS[member.role]}
              title={getMemberName(member)}
              description={t(`common.roles.${member.role}`)}
              isSelected={member === successor}
              onPress={() =>
                onChange(member === successor ? null : member.userId)
              }
            />
          ))}
        </View>
      )}
      <Text aria-live="polite" variant="detail" color="secondary">
        {successor
          ? t('deletion.withSuccessor', {name: getMemberName(successor)})
          : t('deletion.withoutSuccessor')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({options: {gap: 8, marginVertical: 2}});
