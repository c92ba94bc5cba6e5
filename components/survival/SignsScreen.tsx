import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { ChoiceField } from '@/components/ui/ChoiceField';
import { Screen } from '@/components/ui/Screen';
import { useSurvivalKit } from '@/hooks/useSurvivalKit';
import { translateContent } from '@/utils/i18n';

import { SignList } from './SignList';

export function SignsScreen() {
  const groups = useSurvivalKit().listSignGroups();
  const [selectedGroup, setSelectedGroup] = useState(groups[0]!);
  return (
    <Screen title={t`Signs`}>
      <ChoiceField
        label={t`What is it about?`}
        options={groups}
        getLabel={(group) => translateContent(group.title)}
        value={selectedGroup}
        onChange={setSelectedGroup}
      />
      <SignList signs={selectedGroup.signs} />
    </Screen>
  );
}
