import account from './account.json';
import auth from './auth.json';
import browse from './browse.json';
import checkout from './checkout.json';
import common from './common.json';
import errors from './errors.json';
import location from './location.json';
import map from './map.json';
import navigation from './navigation.json';
import orders from './orders.json';
import sales from './sales.json';
import storeListings from './storeListings.json';
import storeOrders from './storeOrders.json';
import storeSetup from './storeSetup.json';
import support from './support.json';

export default {
  account,
  auth,
  browse,
  checkout,
  common,
  errors,
  location,
  map,
  navigation,
  orders,
  sales,
  storeListings,
  storeOrders,
  storeSetup,
  support,
};
