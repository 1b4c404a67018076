import {useMutation} from '@tanstack/react-query';

import {invalidateTeam} from '../../services/queries/team';
import {useErrorText} from '../../translation/useErrorText';
import {useCurrentProject} from '../projects/ProjectProvider';
import {useServices} from '../ServicesContext';

type Options<Input, Result> = {
  mutationFn: (input: Input) => Promise<Result>;
  onSuccess: (result: Result) => void;
  onError?: (error: Error) => void;
};

/** A change to the current project's team or status. */
export function useTeamMutation<Result, Input = void>(
  options: Options<Input, Result>,
) {
  const getErrorText = useErrorText();
  const {queryClient} = useServices();
  const project = useCurrentProject();
  const mutation = useMutation({
    ...options,
    // A refusal means that the screen is out of date, so it refetches too.
    onSettled: () => {
      void invalidateTeam(queryClient, project.id);
    },
  });
  return {
    ...mutation,
    errorText: mutation.error ? getErrorText(mutation.error) : undefined,
  };
}
