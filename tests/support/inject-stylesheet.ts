import { StyleCollection } from 'react-native-css/native';

StyleCollection.inject(JSON.parse(process.env.NATIVE_STYLESHEET_JSON));
