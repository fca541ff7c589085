# Untried: no container engine has run this file.
# Put POSTGRES_PASSWORD=... (letters and digits) and any other settings in a .env file beside it, then:
# docker compose up --detach
services:
  foodmap:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://foodmap:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/foodmap
      # A proxy on the host reaches the container from the bridge network's private address.
      TRUST_PROXY: ${TRUST_PROXY:-uniquelocal}
    ports:
      # Loopback only: put an https proxy in front.
      - 127.0.0.1:3000:3000
    volumes:
      - foodmap:/data
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: foodmap
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    healthcheck:
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=foodmap"]
      interval: 5s
      retries: 20
    volumes:
      - postgres:/var/lib/postgresql/data

volumes:
  foodmap:
  postgres:
