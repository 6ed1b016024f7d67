const NAME_SUFFIX = ' of the Greater Haight-Ashbury Neighbourhood Cooperative';
const PARAGRAPH_SUFFIX =
  ' Come in by the side door next to the bicycle racks, ring the bell twice and ask for whoever is on the late shift.'.repeat(
    2,
  );

// Suffixes keep each value's beginning, by which a scene's steps find their controls.
const SUFFIXES = {
  title: ' with seasonal fruit, toasted hazelnuts and vanilla cream',
  name: NAME_SUFFIX,
  storeName: NAME_SUFFIX,
  displayName: ' Wolfeschlegelsteinhausen-Featherstonehaugh',
  buyerName: ' Wolfeschlegelsteinhausen-Featherstonehaugh',
  email: '.student-accommodation.university.example.org',
  address: ', Building C, second courtyard, behind the community garden',
  body: PARAGRAPH_SUFFIX,
  description: PARAGRAPH_SUFFIX,
  pickupInstructions: PARAGRAPH_SUFFIX,
  reason: PARAGRAPH_SUFFIX,
  rejectReason: PARAGRAPH_SUFFIX,
};

/** Lengthens every user-written value in the JSON text `json`. */
export const lengthenTexts = json =>
  JSON.stringify(JSON.parse(json), (key, value) =>
    typeof value === 'string' ? value + (SUFFIXES[key] ?? '') : value,
  );
