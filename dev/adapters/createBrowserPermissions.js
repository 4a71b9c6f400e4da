const PERMISSION_NAMES = ['location', 'calendar', 'microphone', 'camera'];

function getStatus(name) {
  return localStorage.getItem(`permission:${name}`) ?? 'undetermined';
}

function setStatus(name, status) {
  localStorage.setItem(`permission:${name}`, status);
}

function createPermissionRow(name) {
  const checkbox = Object.assign(document.createElement('input'), {
    type: 'checkbox',
    checked: getStatus(name) === 'granted',
    onchange: () => setStatus(name, checkbox.checked ? 'granted' : 'denied'),
  });
  const row = document.createElement('label');
  row.append(name, checkbox);
  return row;
}

/** Stands in for the system settings. Closing it returns to the app. */
async function openSystemSettings() {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-settings';
  dialog.innerHTML =
    '<h3>System settings</h3><form method="dialog"><button>Back to Quillback</button></form>';
  dialog
    .querySelector('form')
    .prepend(...PERMISSION_NAMES.map(createPermissionRow));
  dialog.addEventListener('close', () => {
    dialog.remove();
    document.dispatchEvent(new Event('visibilitychange'));
  });
  document.body.append(dialog);
  dialog.showModal();
}

/** Grants each first request. A parameter such as `location=denied` sets a status. */
export function createBrowserPermissions(parameters) {
  PERMISSION_NAMES.filter(name => parameters.has(name)).forEach(name =>
    setStatus(name, parameters.get(name)),
  );

  return {
    checkPermission: async name => getStatus(name),
    async requestPermission(name) {
      if (getStatus(name) === 'undetermined') {
        setStatus(name, 'granted');
      }
      return getStatus(name);
    },
    openSystemSettings,
  };
}
