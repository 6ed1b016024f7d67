/** @typedef {import('./schema').components['schemas']} Schemas */

/** @typedef {Schemas['User']} User */
/** @typedef {Schemas['Point']} Point */
/** @typedef {Schemas['OwnStore']} OwnStore */
/** @typedef {Schemas['Listing']} Listing */
/** @typedef {Schemas['ListingSummary']} ListingSummary */
/** @typedef {Schemas['BuyerOrder']} BuyerOrder */
/** @typedef {Schemas['StoreOrder']} StoreOrder */

export {};
