import { axiosAdapter } from '../radio';

const axios = jest.requireActual('axios');
axios.defaults.adapter = (config) => axiosAdapter(config, axios.getUri(config));

module.exports = axios;
