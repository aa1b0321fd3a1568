import { useTranslation } from 'react-i18next';

import {
  PLAYER_NAME_MAX_LENGTH,
  validateBirthDate,
  validateNationality,
  validatePlayerName,
  validateShortName,
  type CustomPlayerFields,
} from '../../engine/player/customPlayer';
import { KIT_NUMBER_MAX, validateKitNumber } from '../../engine/player/kitNumber';
import { SHORT_NAME_MAX_LENGTH } from '../../engine/player/shortName';
import { useToday } from '../../store/useToday';

type FieldRules = {
  [
    Name in Exclude<
      keyof CustomPlayerFields,
      'position' | 'roles' | 'marketValue' | 'secondNationalityCode' | 'domesticNationCodes'
    >
  ]: {
    validate: (value: CustomPlayerFields[Name]) => true | string;
  };
};

function createRule<Value, ErrorCode extends string>(
  validateValue: (value: Value) => ErrorCode | null,
  messagesByCode: Record<ErrorCode, string>,
): { validate: (value: Value) => true | string } {
  return {
    validate: (value) => {
      const errorCode = validateValue(value);
      return errorCode === null ? true : messagesByCode[errorCode];
    },
  };
}

/** The engine's validators as react-hook-form rules, with a message for each error code. */
export function useFieldRules(): FieldRules {
  const { t } = useTranslation();
  const today = useToday();
  return {
    name: createRule(validatePlayerName, {
      required: t('players.form.error.nameRequired'),
      tooLong: t('players.form.error.tooLong', { max: PLAYER_NAME_MAX_LENGTH }),
    }),
    shortName: createRule(validateShortName, {
      tooLong: t('players.form.error.tooLong', { max: SHORT_NAME_MAX_LENGTH }),
    }),
    birthDate: createRule((birthDate: string | null) => validateBirthDate(birthDate, today), {
      invalid: t('players.form.error.birthDateInvalid'),
      future: t('players.form.error.birthDateFuture'),
    }),
    nationalityCode: createRule(validateNationality, {
      required: t('players.form.error.nationalityRequired'),
    }),
    kitNumber: createRule(validateKitNumber, {
      invalid: t('players.form.error.kitNumberInvalid', { max: KIT_NUMBER_MAX }),
    }),
  };
}
