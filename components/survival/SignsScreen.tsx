import { useState } from 'react';

import { ChoiceField } from '@/components/ui/ChoiceField';
import { Screen } from '@/components/ui/Screen';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';

import { SignList } from './SignList';

export function SignsScreen() {
  const groups = useSurvivalKit().listSignGroups();
  const [selectedGroup, setSelectedGroup] = useState(groups[0]!);
  return (
    <Screen title="Signs">
      <ChoiceField
        label="What is it about?"
        options={groups}
        getLabel={(group) => group.title}
        value={selectedGroup}
        onChange={setSelectedGroup}
      />
      <SignList signs={selectedGroup.signs} />
    </Screen>
  );
}
