import { useTranslation } from 'react-i18next';
import { swatches } from '../../constants/theme';
import { memberFieldsSchema } from '../../domain/schema';
import { useActions, useMembers } from '../../hooks/useCore';
import TextField from '../forms/TextField';
import FormSheet from '../sheets/FormSheet';
import SwatchField from './SwatchField';

function unusedColour(members) {
  return Object.values(swatches).find((colour) =>
    members.every((member) => member.colour !== colour),
  );
}

/** Edits `member`, or adds one when there is none. */
export default function MemberSheet({ member, onClose }) {
  const { t } = useTranslation();
  const actions = useActions();
  const members = useMembers();

  return (
    <FormSheet
      title={t(member ? 'members.edit' : 'members.new')}
      initial={{ name: member?.name ?? '', colour: member?.colour ?? unusedColour(members) }}
      schema={memberFieldsSchema}
      onSave={(fields) =>
        member ? actions.editMember({ id: member.id, ...fields }) : actions.addMember(fields)
      }
      onClose={onClose}
    >
      {({ draft, change, problems, save }) => (
        <>
          <TextField
            autoFocus={!member}
            autoCapitalize="words"
            autoCorrect={false}
            label={t('common.name')}
            value={draft.name}
            problem={problems.name}
            onChangeText={(name) => change({ name })}
            onSubmitEditing={save}
          />
          <SwatchField value={draft.colour} onChange={(colour) => change({ colour })} />
        </>
      )}
    </FormSheet>
  );
}
