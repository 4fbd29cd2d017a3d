import { useDispatch, useSelector } from 'react-redux';
import { selectAxes } from '../workspace/selectors';
import { useTextForm } from '../workspace/step/textForm';
import { validateAxisTitle, validateAxisUnit } from '../workspace/textRules';
import { updateAxis } from '../workspace/workspaceSlice';

/** The form of both axes' titles and units, keyed by the fields' labels. */
export function useAxisTextForm() {
  const dispatch = useDispatch();
  const axes = useSelector(selectAxes);
  const createField = (kind, fieldName, validate) => ({
    value: axes[kind][fieldName],
    validate,
    save: text => dispatch(updateAxis({ kind, changes: { [fieldName]: text } })),
  });
  return useTextForm({
    'X title': createField('x', 'title', validateAxisTitle),
    'X unit': createField('x', 'unit', validateAxisUnit),
    'Y title': createField('y', 'title', validateAxisTitle),
    'Y unit': createField('y', 'unit', validateAxisUnit),
  });
}
