# Untried: no container engine has built this file. It follows the steps that the package check runs.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && mkdir /package && npm pack --pack-destination /package
RUN npm install --global --prefix /opt/foodmap /package/*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/foodmap /opt/foodmap
ENV PATH=/opt/foodmap/bin:$PATH NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
RUN mkdir /data && chown node:node /data
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["foodmap", "serve"]
