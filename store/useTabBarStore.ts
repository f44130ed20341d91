import { create } from 'zustand';

export const useTabBarStore = create(() => ({ isHidden: false }));
