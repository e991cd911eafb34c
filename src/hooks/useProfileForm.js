import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { isValidCellCount } from '../domain/profile/profileFields';
import {
  createFieldText,
  createFormValues,
} from '../domain/profile/profileForm';
import {
  castProfile,
  profileSchema,
  validateProfile,
} from '../domain/profile/profileSchema';
import { getProfileWarnings } from '../domain/profile/profileWarnings';
import {
  createTemplateParams,
  createTemplateProfile,
  suggestMissingParams,
} from '../domain/profile/templates';
import { useTakenNameKeys } from './useProfiles';

const NEW_PROFILE = createTemplateProfile('LFP', 16);
const resolver = yupResolver(profileSchema);

function flattenFields({ params, ...fields }) {
  return { ...fields, ...params };
}

/** While `isEnabled`, values that the user has not edited follow the template. */
function useTemplateTracking(
  isEnabled,
  { chemistry, cellCount, params },
  setParams,
) {
  const uneditedParams = useRef(NEW_PROFILE.params);
  useEffect(() => {
    if (!isEnabled || !isValidCellCount(cellCount)) {
      return;
    }
    const previous = uneditedParams.current;
    const uneditedEntries = Object.entries(
      createTemplateParams(chemistry, cellCount),
    ).filter(([key]) => params[key] === previous[key]);
    uneditedParams.current = Object.fromEntries(uneditedEntries);
    setParams(
      Object.fromEntries(
        uneditedEntries.filter(([key, value]) => value !== previous[key]),
      ),
    );
  }, [isEnabled, chemistry, cellCount, params, setParams]);
}

/** The editor's form for `profile`, or for a new profile if it is undefined. */
export function useProfileForm(profile) {
  const takenNameKeys = useTakenNameKeys(profile?.id);
  const { control, formState, getValues, handleSubmit, reset, setValue } =
    useForm({
      defaultValues: createFormValues(profile ?? NEW_PROFILE),
      context: { takenNameKeys },
      reValidateMode: 'onSubmit',
      resolver,
    });
  const values = useWatch({ control });
  const draft = useMemo(() => castProfile(values), [values]);

  // A change can make another field invalid, so the whole form is validated.
  const errors = useMemo(
    () => validateProfile(values, { takenNameKeys }),
    [values, takenNameKeys],
  );

  const setParams = useCallback(
    params => {
      for (const [key, value] of Object.entries(params)) {
        setValue(`params.${key}`, createFieldText(key, value), {
          shouldDirty: true,
        });
      }
    },
    [setValue],
  );
  useTemplateTracking(profile === undefined, draft, setParams);

  const setChemistry = useCallback(
    chemistry => setValue('chemistry', chemistry, { shouldDirty: true }),
    [setValue],
  );

  const touchedFields = flattenFields(formState.touchedFields);
  const dirtyFields = flattenFields(formState.dirtyFields);
  const suggestions = suggestMissingParams(draft);

  /** The fields that a new profile starts without are not marked until visited. */
  function getVisibleError(key) {
    const isPristineBlank =
      profile === undefined &&
      flattenFields(values)[key] === '' &&
      !touchedFields[key] &&
      !dirtyFields[key];
    return isPristineBlank ? undefined : errors[key];
  }

  return {
    control,
    draft,
    invalidKeys: Object.keys(errors),
    getVisibleError,
    warnings: getProfileWarnings(draft),
    isDirty: formState.isDirty,
    suggestedKeys: Object.keys(suggestions),
    fillEmptyFields: () => setParams(suggestions),
    setChemistry,
    markSaved: () => reset(getValues()),
    handleSubmit,
  };
}
