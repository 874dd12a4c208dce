/** The app's own Android plugin. */
export function systemScreenStandIns(phone) {
  /** A `{ name, bytes }` for each file that was saved to a place of the user's choice. */
  phone.saved = [];
  phone.cancelsSave = false;
  if (phone.platform !== 'android') return {};

  return {
    SystemScreens: {
      hasDictationPopup: () => ({ value: phone.speech.hasPopup }),
      saveAs({ uri, name }) {
        if (!phone.cancelsSave)
          phone.saved.push({ name, bytes: phone.files.get(decodeURI(uri.replace('file://', ''))) });
        return { saved: !phone.cancelsSave };
      },
    },
  };
}
