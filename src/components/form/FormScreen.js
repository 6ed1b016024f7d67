import { FormikProvider } from 'formik';
import { createContext, useRef } from 'react';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import Screen from '../layout/Screen';
import Notice from '../Notice';

export const FormScrollContext = createContext(null);

/** A Screen around a useApiForm form, with the submit error above `footer`. */
const FormScreen = ({ formik, footer, ...screenProps }) => {
  const scrollRef = useRef(null);
  const getErrorMessage = useErrorMessage();

  return (
    <FormikProvider value={formik}>
      <FormScrollContext value={scrollRef}>
        <Screen
          scrollRef={scrollRef}
          footer={
            <>
              <Notice message={getErrorMessage(formik.status)} />
              {footer}
            </>
          }
          {...screenProps}
        />
      </FormScrollContext>
    </FormikProvider>
  );
};

export default FormScreen;
