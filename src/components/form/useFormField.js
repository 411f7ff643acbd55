import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Provides `scrollToView(view)`, which scrolls the enclosing form to a native view. */
export const FormScrollContext = createContext(null);

/**
 * Connects a control to the form field `name`. Attach `containerRef` to the control's outer view.
 * A change also validates `dependentFields`, whose rules read this field.
 */
export function useFormField(name, dependentFields) {
  const { t } = useTranslation();
  const scrollToView = useContext(FormScrollContext);
  const containerRef = useRef(null);
  const { trigger } = useFormContext();
  const { field, fieldState } = useController({ name });
  const { ref: fieldRef, value, onChange, onBlur } = field;

  // On submit, react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(fieldRef, () => ({ focus: () => scrollToView(containerRef.current) }));

  function handleChange(nextValue) {
    onChange(nextValue);
    if (dependentFields) trigger(dependentFields);
  }

  const errorMessage = fieldState.error && t(`validation.${fieldState.error.message}`);
  return { value, onChange: handleChange, onBlur, errorMessage, containerRef };
}
