/** Creates a DOM element with the given properties and children. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export function createSection(title, ...children) {
  return createElement('fieldset', {}, createElement('legend', {}, title), ...children);
}

/** `options` is a list of `[value, label]`. */
export function createSelectField(label, { options, value, onChange, isEnabled = () => true }) {
  const select = createElement(
    'select',
    { onchange: () => onChange(options[select.selectedIndex][0]) },
    ...options.map(([, optionLabel]) => createElement('option', {}, optionLabel)),
  );
  return {
    element: createElement('label', {}, label, select),
    update() {
      select.disabled = !isEnabled();
      // Setting the index under an open list would undo the user's choice.
      if (document.activeElement !== select) {
        select.selectedIndex = options.findIndex(([optionValue]) => optionValue === value());
      }
    },
  };
}

export function createToggleField(label, { value, onChange }) {
  const input = createElement('input', {
    type: 'checkbox',
    onchange: () => onChange(input.checked),
  });
  return {
    element: createElement('label', {}, label, input),
    update() {
      input.checked = value();
    },
  };
}

/** A button that is disabled until `onClick` has settled. */
export function createButtonField(label, { onClick, isEnabled = () => true }) {
  let isBusy = false;
  const element = createElement('button', { type: 'button' }, label);
  const update = () => {
    element.disabled = isBusy || !isEnabled();
  };
  element.onclick = async () => {
    isBusy = true;
    update();
    try {
      await onClick();
    } finally {
      isBusy = false;
    }
  };
  return { element, update };
}
