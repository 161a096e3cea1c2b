import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OrderForm } from '@/utils/order-form';
import { isSessionChange } from './session';

/** `form` exists while Fuel Order is open. */
const initialState: { form?: OrderForm } = {};

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    cartOpened: (_state, action: PayloadAction<OrderForm>) => ({ form: action.payload }),
    cartChanged(state, action: PayloadAction<Partial<OrderForm>>) {
      if (state.form) Object.assign(state.form, action.payload);
    },
    cartClosed: () => initialState,
  },
  extraReducers: (builder) => builder.addMatcher(isSessionChange, () => initialState),
});

export const { cartOpened, cartChanged, cartClosed } = cartSlice.actions;
